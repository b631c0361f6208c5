import {useAsk} from '../../components/Questions';
import {useRead} from '../../hooks/useRead';
import {counted} from '../../utils/formats';

interface HandoverOffer {
    hasCustomers: boolean;
    /** Whether to hand them over now. `news` says what has become of the member. */
    offerHandover(news: string): Promise<boolean | undefined>;
}

export function useHandoverOffer(memberId: string): HandoverOffer {
    const ask = useAsk();
    const count = useRead('countCustomersOf', {id: memberId}).data?.count ?? 0;
    const hasCustomers = count > 0;
    return {
        hasCustomers,
        async offerHandover(news) {
            const text = `${news}, and is still the Sales Executive of ${counted(count, 'customer')}.`;
            return (
                hasCustomers && ask({title: 'Hand their customers over?', text, confirm: 'Hand over', dismiss: 'Later'})
            );
        },
    };
}
