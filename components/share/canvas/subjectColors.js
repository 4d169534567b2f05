import { TEMPLATE_COLORS } from '@/constants/shareTemplates';
import { SUBJECTS } from '@/constants/subjects';
import { THEME_COLORS } from '@/constants/theme';

/** `scheme` is fixed by the template, not by the theme of the app. */
export function getSubjectColor(subject, scheme) {
	return THEME_COLORS[scheme][SUBJECTS[subject].color];
}

/** Returns the colour of the leading subject, or a neutral one for a card without changes. */
export function getPosterBackground([leadingChange]) {
	return leadingChange
		? getSubjectColor(leadingChange.subject, 'dark')
		: TEMPLATE_COLORS.poster.background;
}
