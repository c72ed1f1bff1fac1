import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { messageOf } from '../api/backend';
import type { Thunk } from '../store/thunk';

export interface NoticeOptions {
  isFailure?: boolean;
  /** The id of the held event that the notice offers to undo. */
  undoes?: string;
}

export function notify(message: string, options: NoticeOptions = {}) {
  const visibilityTime = options.undoes || options.isFailure ? 5000 : 2500;
  Toast.show({ type: 'notice', text1: message, props: options, visibilityTime });
  AccessibilityInfo.announceForAccessibility(message);
}

export const notifyFailure = (error: unknown) => notify(messageOf(error), { isFailure: true });

/** Runs an action that can be undone, and says so. */
export const withUndo =
  (action: Thunk<boolean>, message: string): Thunk =>
  (dispatch, getState) => {
    if (dispatch(action)) notify(message, { undoes: getState().study.held?.event.id });
  };

export const hideNotice = () => Toast.hide();
