import { noop } from 'es-toolkit/function';
import { v7 as uuid } from 'uuid';
import type { SavedSignature } from '../disk/queueDisk';
import { signaturesChanged } from '../slices/cards';
import { diskOf, type Thunk } from '../thunk';

export const replaceSignature =
  (cardId: string, next: SavedSignature | null): Thunk =>
  (dispatch, getState, services) => {
    const previous = getState().cards.signatures[cardId];
    const { queue } = diskOf(getState(), services);
    queue.saveSignature(cardId, next);
    dispatch(signaturesChanged(queue.loadSignatures()));
    if (previous && previous.file !== next?.file) {
      services.imageFiles.remove(previous.file).catch(noop);
    }
  };

/** Saves the base64 PNG as a file. The next sync uploads it. */
export const signCard =
  (cardId: string, png: string): Thunk<Promise<void>> =>
  async (dispatch, getState, { imageFiles }) => {
    const signer = getState().account.session?.user.id;
    const file = `signature-${uuid()}.png`;
    await imageFiles.write(file, png);
    if (getState().account.session?.user.id === signer)
      dispatch(replaceSignature(cardId, { file }));
    else await imageFiles.remove(file);
  };
