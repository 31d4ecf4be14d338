import type { ReactElement } from 'react';
import { QueryView } from '../../components/QueryView';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { useCardDetail } from '../../hooks/card';
import type { StackScreenProps } from '../../navigation/routes';
import { CardDetailContent } from './CardDetailContent';
import { CardDetailSkeleton } from './CardDetailSkeleton';
import { MissingPrinting } from './MissingPrinting';

export function CardDetailScreen({
  route,
  navigation,
}: StackScreenProps<'CardDetail'>): ReactElement {
  const detailQuery = useCardDetail(route.params.cardId);
  if (detailQuery.data && !detailQuery.isError) {
    return (
      <CardDetailContent
        detail={detailQuery.data}
        entryId={route.params.entryId}
        onSelect={(cardId, entryId) => navigation.setParams({ cardId, entryId })}
      />
    );
  }
  return (
    <Screen>
      <StackHeader />
      <ScreenScrollView>
        <QueryView
          query={detailQuery}
          errorTitle="Couldn't load this card"
          skeleton={<CardDetailSkeleton />}
        >
          {() => <MissingPrinting cardId={route.params.cardId} entryId={route.params.entryId} />}
        </QueryView>
      </ScreenScrollView>
    </Screen>
  );
}
