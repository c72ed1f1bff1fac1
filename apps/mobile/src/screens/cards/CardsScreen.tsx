import { gutter } from '@hansojeol/design/tokens';
import { cardId, SONGS_PER_ARTIST_CARD, type Card, type CardKind } from '@hansojeol/study';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import Award from 'lucide-react-native/icons/award';
import { useWindowDimensions } from 'react-native';
import { Choice } from '../../components/Choice';
import { EmptyState } from '../../components/EmptyState';
import { NothingYet } from '../../components/NothingYet';
import { PushedScreen } from '../../components/Screen';
import { Tappable } from '../../components/Tappable';
import { useAppSelector, useFilter } from '../../hooks/useStore';
import { selectCards } from '../../store/selectors/cards';
import { ArtistProgress } from './ArtistProgress';
import { CardArt } from './CardArt';
import { useCardFace } from './useCardFace';

const GAP = 12;
const NARROWEST_TABLET_CARD = 180;
const KINDS: [CardKind | null, string][] = [
  [null, '전체'],
  ['song', '노래'],
  ['artist', '아티스트'],
];

function Tile({ card, width }: { card: Card; width: number }) {
  const { navigate } = useNavigation();
  const face = useCardFace(cardId(card));
  return (
    <Tappable
      onPress={() => navigate('Card', { cardId: cardId(card) })}
      style={{ padding: GAP / 2 }}
    >
      {face && <CardArt face={face} width={width} />}
    </Tappable>
  );
}

function Collection({ cards }: { cards: Card[] }) {
  const [kind, setKind] = useFilter('cardKind');
  const room = useWindowDimensions().width - 2 * gutter + GAP;
  const columns = Math.max(2, Math.floor(room / NARROWEST_TABLET_CARD));
  const ofKind = (wanted: CardKind | null) => cards.filter(card => !wanted || card.kind === wanted);
  const options = KINDS.map(([value, name]) => ({
    value,
    label: `${name} ${ofKind(value).length}`,
  }));
  return (
    <>
      <Choice look="tabs" label="카드 종류" options={options} value={kind} onChange={setKind} />
      <FlashList
        key={kind}
        data={ofKind(kind)}
        keyExtractor={cardId}
        numColumns={columns}
        contentContainerStyle={{ padding: gutter - GAP / 2 }}
        ListHeaderComponent={kind === 'song' ? null : <ArtistProgress most={kind ? 5 : 1} />}
        ListEmptyComponent={
          <EmptyState
            glyph={Award}
            title="아직 아티스트 카드가 없어요"
            hint={`같은 아티스트의 노래 ${SONGS_PER_ARTIST_CARD}곡에서 카드를 받아 보세요.`}
          />
        }
        renderItem={({ item }) => <Tile card={item} width={room / columns - GAP} />}
      />
    </>
  );
}

export function CardsScreen() {
  const cards = useAppSelector(selectCards);
  return (
    <PushedScreen title="내 카드">
      {cards.length > 0 ? (
        <Collection cards={cards} />
      ) : (
        <NothingYet
          glyph={Award}
          title="아직 카드가 없어요"
          hint="노래의 이해도가 30%, 60%, 90%를 넘을 때마다 카드를 받아요."
        />
      )}
    </PushedScreen>
  );
}
