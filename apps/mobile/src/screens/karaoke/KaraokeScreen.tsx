import {
  CHAIN_NAMES,
  CHAINS,
  endOfMonth,
  KARAOKE_TIME_ZONE,
  localDateOf,
  startOfMonth,
  type LocalDate,
} from '@hansojeol/study';
import { useNavigation } from '@react-navigation/native';
import ListMusic from 'lucide-react-native/icons/list-music';
import { useState } from 'react';
import { View } from 'react-native';
import { useReleases } from '../../api/catalog';
import { Choice, type Option } from '../../components/Choice';
import { Loaded } from '../../components/Loaded';
import { TabScreen } from '../../components/Screen';
import { Stepper } from '../../components/Stepper';
import { useServices } from '../../hooks/useServices';
import { useFilter } from '../../hooks/useStore';
import { dateText, monthText } from '../../lib/korean';
import type { Filters } from '../../store/slices/filters';
import { ReleaseList } from './ReleaseList';

const SPANS: Option<Filters['releaseSpan']>[] = [
  { value: 'day', label: '일별' },
  { value: 'month', label: '월별' },
];

const CHAIN_OPTIONS = [
  { value: null, label: '전체' },
  ...CHAINS.map(value => ({ value, label: CHAIN_NAMES[value] })),
];

export function KaraokeScreen() {
  const { navigate } = useNavigation();
  const today = localDateOf(useServices().clock.now(), KARAOKE_TIME_ZONE);
  const [span, setSpan] = useFilter('releaseSpan');
  const [chosenChain, setChain] = useFilter('chain');
  const [chosenDate, setDate] = useState<LocalDate | null>(null);
  const chain = chosenChain ?? undefined;
  const isDaily = span === 'day';

  // A day with no releases gives way to the latest one before it that has some.
  const wanted = chosenDate ?? today;
  const [probe] = useReleases({ from: wanted, to: wanted, chain }).data?.pages ?? [];
  const day = (probe?.releases.length === 0 && probe.earlier) || wanted;
  const query = useReleases(
    isDaily
      ? { from: day, to: day, chain }
      : { from: startOfMonth(wanted), to: endOfMonth(wanted), chain },
  );
  const [page] = query.data?.pages ?? [];

  const nextMonth = startOfMonth(wanted, 1);
  const steps = isDaily
    ? {
        title: dateText(day),
        unit: '날',
        previous: page?.earlier ?? null,
        next: page?.later ?? null,
      }
    : {
        title: monthText(wanted),
        unit: '달',
        previous: endOfMonth(startOfMonth(wanted, -1)),
        next: nextMonth <= today || page?.later ? endOfMonth(nextMonth) : null,
      };

  return (
    <TabScreen
      title="노래방 신곡"
      actions={[{ glyph: ListMusic, label: '부를 노래', onPress: () => navigate('SetList') }]}
    >
      <View className="px-4">
        <Choice look="segments" label="기간" options={SPANS} value={span} onChange={setSpan} />
      </View>
      <View className="flex-row flex-wrap items-center justify-between px-4 py-1.5">
        <View className="-ml-4 shrink">
          <Stepper {...steps} onStep={setDate} />
        </View>
        <Choice
          look="pills"
          label="노래방"
          options={CHAIN_OPTIONS}
          value={chosenChain}
          onChange={setChain}
        />
      </View>
      <Loaded query={query} offlineDetail="신곡을 보려면 연결이 필요해요." hasArtwork={false}>
        {({ pages }) => (
          <ReleaseList
            key={steps.title + chain}
            releases={pages.flatMap(({ releases }) => releases)}
            today={today}
            isLoadingMore={query.isFetchingNextPage}
            onEndReached={() => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })}
          />
        )}
      </Loaded>
    </TabScreen>
  );
}
