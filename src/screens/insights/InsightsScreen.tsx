import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { SectionTitle } from '../../components/SectionTitle';
import { Skeleton, SkeletonRows } from '../../components/Skeleton';
import { useInsights } from '../../hooks/valuation';
import type { StackScreenProps } from '../../navigation/routes';
import type { Insights } from '../../services/valuation/insights';
import { SPACING } from '../../theme/tokens';
import { BreakdownSection } from './BreakdownSection';
import { ExpandableList } from './ExpandableList';
import { HoldingPriceRow } from './HoldingRows';
import { PriceChangesSection } from './PriceChangesSection';
import { PurchaseSection } from './PurchaseSection';

export function InsightsScreen({ navigation }: StackScreenProps<'Insights'>): ReactElement {
  const insightsQuery = useInsights();
  return (
    <Screen>
      <StackHeader title="Insights" />
      <ScreenScrollView>
        <QueryView
          query={insightsQuery}
          errorTitle="Couldn't load your insights"
          skeleton={<InsightsSkeleton />}
        >
          {insights =>
            insights.totals.entryCount > 0 ? (
              <InsightSections insights={insights} />
            ) : (
              <EmptyState
                title="Nothing to show yet"
                message="Add some cards to see where your value is and how it moves."
              >
                <Button
                  label="Scan a card"
                  icon="line-scan"
                  onPress={() => navigation.popTo('Tabs', { screen: 'Scanner' })}
                />
              </EmptyState>
            )
          }
        </QueryView>
      </ScreenScrollView>
    </Screen>
  );
}

function InsightSections({ insights }: { insights: Insights }): ReactElement {
  return (
    <>
      <PriceChangesSection />
      {insights.mostValuableHoldings.length > 0 && (
        <>
          <SectionTitle title="Most valuable cards" />
          <ExpandableList
            testID="most-valuable"
            items={insights.mostValuableHoldings}
            renderItem={holding => <HoldingPriceRow holding={holding} />}
          />
        </>
      )}
      <BreakdownSection insights={insights} />
      <PurchaseSection insights={insights} />
    </>
  );
}

function InsightsSkeleton(): ReactElement {
  return (
    <View style={styles.skeleton}>
      <View style={styles.skeletonControls}>
        <Skeleton width={132} height={30} />
        <Skeleton width={132} height={30} />
      </View>
      <Skeleton width={170} height={12} />
      <SkeletonRows rowCount={8} />
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.sm, paddingTop: SPACING.sm },
  skeletonControls: { flexDirection: 'row', justifyContent: 'space-between' },
});
