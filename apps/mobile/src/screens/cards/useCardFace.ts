import { coverSong, type CardFace } from '@hansojeol/design/card';
import { shallowEqual } from 'react-redux';
import type { Services } from '../../device/services';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import type { RootState } from '../../store/store';

/** The phone's own file, unless it was refused or another phone has signed since. */
function signatureOf(
  { cards, study }: RootState,
  cardId: string,
  { backend, imageFiles }: Services,
) {
  const saved = cards.signatures[cardId];
  const uploaded = study.tables.share.get(cardId)?.signatureUrl;
  if (saved && !saved.refusal && (saved.uploadedAs ?? uploaded) === uploaded) {
    return imageFiles.uriOf(saved.file);
  }
  return uploaded ? backend.urlOf(uploaded) : null;
}

function faceOf(state: RootState, cardId: string, services: Services): CardFace | null {
  const { tables } = state.study;
  const card = tables.card.get(cardId);
  const song = card && coverSong(card, tables.card.values(), id => tables.song.get(id)?.value);
  if (!card || !song) return null;
  const { kind, grade, earnedOn } = card;
  return {
    kind,
    grade,
    earnedOn,
    title: kind === 'song' ? song.title : song.artist,
    artist: kind === 'song' ? song.artist : '',
    artwork: song.artworkUrl && services.backend.urlOf(song.artworkUrl),
    signature: signatureOf(state, cardId, services),
  };
}

export function useCardFace(cardId: string) {
  const services = useServices();
  return useAppSelector(state => faceOf(state, cardId, services), shallowEqual);
}
