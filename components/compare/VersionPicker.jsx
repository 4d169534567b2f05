import { monthsInYear } from 'date-fns/constants';
import { useLocales } from 'expo-localization';
import { useMemo, useState } from 'react';
import { Modal, TextInput, View } from 'react-native';

import VersionList from '@/components/compare/VersionList';
import { EmptyState } from '@/components/ui/empty-state';
import { Icon } from '@/components/ui/icon';
import { QueryState } from '@/components/ui/query-state';
import { Sheet } from '@/components/ui/sheet';
import { Spinner } from '@/components/ui/spinner';
import { useTheme } from '@/hooks/useTheme';
import { filterVersions } from '@/lib/comparison/versionSearch';
import { useListComparableVersionsQuery } from '@/store/comparisonApi';

function listMonthNames(languageTag) {
	const options = { month: 'long', calendar: 'gregory', timeZone: 'UTC' };
	const formatter = new Intl.DateTimeFormat(languageTag, options);
	return Array.from({ length: monthsInYear }, (_, monthIndex) =>
		formatter.format(Date.UTC(2024, monthIndex)),
	);
}

function SearchField({ value, onChangeText }) {
	const { colors } = useTheme();

	return (
		<View className="mx-4 mb-2 flex-row items-center gap-2 rounded-button bg-card px-3">
			<Icon name="search" size={18} color="mutedForeground" />
			<TextInput
				aria-label="Search versions"
				placeholder="Version, month or year"
				placeholderTextColor={colors.mutedForeground}
				cursorColor={colors.tint}
				value={value}
				onChangeText={onChangeText}
				autoCapitalize="none"
				autoCorrect={false}
				clearButtonMode="while-editing"
				enterKeyHint="search"
				className="min-h-11 min-w-0 flex-1 font-sans text-[16px] text-foreground outline-none"
			/>
		</View>
	);
}

function SearchableVersions({ versions, ...listProps }) {
	const [{ languageTag }] = useLocales();
	const monthNames = useMemo(() => listMonthNames(languageTag), [languageTag]);
	const [searchText, setSearchText] = useState('');
	const matchingVersions = filterVersions(versions, searchText, monthNames);

	return (
		<>
			<SearchField value={searchText} onChangeText={setSearchText} />
			{matchingVersions.length > 0 ? (
				// The key resets the scroll position for each set of results.
				<VersionList key={searchText} versions={matchingVersions} {...listProps} />
			) : (
				<EmptyState
					icon="search"
					title="No version matches"
					message={`Try a number from 1 to ${versions.length}, a month or a year.`}
					action={{ label: 'Clear search', variant: 'secondary', onPress: () => setSearchText('') }}
				/>
			)}
		</>
	);
}

function PickerContent({ onClose, ...listProps }) {
	const { variables } = useTheme();
	const query = useListComparableVersionsQuery();

	return (
		<View className="flex-1" style={variables}>
			<Sheet title="Choose a version" isScrollable={false} onClose={onClose}>
				<QueryState query={query} skeleton={<Spinner />} errorTitle="Versions could not be loaded">
					{(versions) => <SearchableVersions versions={versions} {...listProps} />}
				</QueryState>
			</Sheet>
		</View>
	);
}

export default function VersionPicker({ isOpen, ...contentProps }) {
	return (
		<Modal
			visible={isOpen}
			animationType="slide"
			presentationStyle="pageSheet"
			allowSwipeDismissal
			onRequestClose={contentProps.onClose}
		>
			<PickerContent {...contentProps} />
		</Modal>
	);
}
