import Fuse from 'fuse.js';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { forgetSearches } from '../../store/actions/searches';
import { selectRecentSearches } from '../../store/selectors/searches';

const MOST_WHILE_TYPING = 2;
const JAPANESE = /[ぁ-ヿ一-鿿]/;

// As jamo, a half-typed 욜 or 요ㄹ is close to 요루.
const asJamo = (text: string) => text.normalize('NFKD');

function resembling(recent: string[], typed: string) {
  const others = recent.filter(query => query !== typed);
  return new Fuse(others.map(asJamo), { threshold: 0.34, ignoreLocation: true })
    .search(asJamo(typed), { limit: MOST_WHILE_TYPING })
    .flatMap(({ refIndex }) => others[refIndex] ?? []);
}

export function RecentSearches({ typed, onPick }: { typed: string; onPick(query: string): void }) {
  const dispatch = useAppDispatch();
  const recent = useAppSelector(selectRecentSearches);
  const shown = typed ? resembling(recent, typed) : recent;
  if (shown.length === 0) return null;

  return (
    <View>
      {!typed && (
        <View className="flex-row items-center justify-between px-4">
          <Text role="heading" variant="label" tone="faint">
            최근 검색
          </Text>
          <TextButton
            label="모두 지우기"
            tone="faint"
            onPress={() => dispatch(forgetSearches(recent))}
          />
        </View>
      )}
      {shown.map(query => (
        <View key={query} className="flex-row pl-4 pr-1">
          <Tappable onPress={() => onPick(query)} className="flex-1 flex-row items-center gap-2.5">
            <Icon glyph={Clock} size={16} tone="faint" />
            <Text
              variant="control"
              weight="regular"
              japanese={JAPANESE.test(query)}
              numberOfLines={1}
              className="flex-1"
            >
              {query}
            </Text>
          </Tappable>
          <Tappable
            aria-label={`${query} 지우기`}
            onPress={() => dispatch(forgetSearches([query]))}
            className="items-center justify-center"
          >
            <Icon glyph={X} size={16} tone="faint" />
          </Tappable>
        </View>
      ))}
    </View>
  );
}
