import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { describeError } from '../../lib/text/errorMessages';
import { Notice } from './Notice';

/** Shows a coded error in the user's words, or nothing when `error` is null. */
export function ErrorNotice({ error, children }) {
  const { title, detail } = error ? describeError(error) : {};

  useEffect(() => {
    if (title) {
      AccessibilityInfo.announceForAccessibility(title);
    }
  }, [title]);

  return error ? (
    <Notice role="alert" tone="error" title={title} detail={detail}>
      {children}
    </Notice>
  ) : null;
}
