import { useLocalSearchParams } from 'expo-router';

import NoteSheet from '@/components/report/NoteSheet';
import VersionQueryState from '@/components/report/VersionQueryState';
import { Sheet } from '@/components/ui/sheet';
import { SkeletonCards } from '@/components/ui/skeleton';
import { useGetNoteQuery } from '@/store/notesApi';

export default function NoteScreen() {
	const { weekId } = useLocalSearchParams();
	const query = useGetNoteQuery(weekId);

	// Once loaded, the form stays mounted, so that a failed refetch cannot discard typed text.
	if (query.data && query.error?.code !== 'locked') {
		return <NoteSheet note={query.data} />;
	}
	return (
		<Sheet title="Note">
			<VersionQueryState
				query={query}
				skeleton={<SkeletonCards count={1} />}
				errorTitle="This note could not be loaded"
			/>
		</Sheet>
	);
}
