import type { AttemptDetail } from '@core/api/generated';
import { formatDuration } from '@core/formatting';
import { FlatList, View } from 'react-native';

import { EmptyState } from '@/components/common/EmptyState';
import { Notice } from '@/components/common/Notice';
import { ResponseCard } from '@/components/common/ResponseCard';
import { ScrollContent } from '@/components/common/ScrollContent';
import { layout } from '@/constants/layout';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import { formatLateness } from '@/utils/resultText';

import { StatCard } from './StatCard';

export function AttemptResponses({ attempt: { result, lateBySec, isCounted } }: { attempt: AttemptDetail }) {
  const paddingBottom = useBottomPadding();
  if (!result) {
    return (
      <ScrollContent>
        <EmptyState
          icon="hourglass-outline"
          tone="info"
          title="Not submitted yet"
          message="Answers stay on the participant’s device until they submit."
        />
      </ScrollContent>
    );
  }
  const header = (
    <View style={layout.stack}>
      {lateBySec !== null && (
        <Notice
          tone="warning"
          icon="time-outline"
          message={`These answers arrived ${formatLateness(lateBySec)}. ${isCounted ? 'You chose to count them.' : 'They are not counted.'}`}
        />
      )}
      <View style={layout.wrappingRow}>
        <StatCard
          icon="ribbon-outline"
          tone="primary"
          label={isCounted ? 'Score' : 'Would score'}
          value={`${result.score}/${result.maxScore}`}
        />
        <StatCard
          icon="time-outline"
          tone="info"
          label="Time taken"
          value={formatDuration(result.durationSec)}
        />
      </View>
    </View>
  );
  return (
    <FlatList
      data={result.scoredResponses}
      keyExtractor={(response) => response.question.id}
      contentContainerStyle={[layout.content, { paddingBottom }]}
      ListHeaderComponent={header}
      renderItem={({ item, index }) => <ResponseCard response={item} index={index} />}
    />
  );
}
