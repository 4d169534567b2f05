import PatternList from '@/components/patterns/PatternList';
import PatternsOffer from '@/components/patterns/PatternsOffer';
import { useIsPaid } from '@/hooks/useIsPaid';

export default function PatternsScreen() {
	const isPaid = useIsPaid();
	return isPaid ? <PatternList /> : <PatternsOffer />;
}
