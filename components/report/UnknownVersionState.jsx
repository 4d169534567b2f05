import { NotFoundState } from '@/components/ui/not-found-state';

export default function UnknownVersionState(exitProps) {
	return (
		<NotFoundState
			icon="layers-outline"
			title="This version does not exist"
			message="The link may be out of date, or the week may not have ended yet."
			{...exitProps}
		/>
	);
}
