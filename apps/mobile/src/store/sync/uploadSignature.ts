import { isRefusal } from '../../api/backend';
import { replaceSignature } from '../actions/signatures';
import type { SavedSignature } from '../disk/queueDisk';
import { selectUnsentSignatures } from '../selectors/account';
import { rowsConfirmed } from '../slices/study';
import type { RootState } from '../store';
import type { Thunk } from '../thunk';
import type { Caller } from './caller';

/** A signature waits until the server knows its card. */
export const nextSignature = (state: RootState) =>
  selectUnsentSignatures(state).find(([cardId]) => state.study.confirmed.share.has(cardId));

export const uploadSignature =
  (caller: Caller, [cardId, { file }]: [string, SavedSignature]): Thunk<Promise<void>> =>
  async (dispatch, getState, { backend, imageFiles }) => {
    function finish(outcome: SavedSignature | null) {
      // The card may have been signed again meanwhile.
      const isLatest = getState().cards.signatures[cardId]?.file === file;
      if (isLatest && !caller.hasLeft()) dispatch(replaceSignature(cardId, outcome));
    }

    const png = await imageFiles.read(file);
    if (png === null) return finish(null);
    try {
      const share = await backend.uploadSignature(caller.token, cardId, png);
      if (!caller.hasLeft()) dispatch(rowsConfirmed([{ kind: 'share', id: cardId, value: share }]));
      finish({ file, uploadedAs: share.signatureUrl });
    } catch (error) {
      if (!isRefusal(error, 'invalid', 'too_large', 'not_found')) throw error;
      finish({ file, refusal: error.message });
    }
  };
