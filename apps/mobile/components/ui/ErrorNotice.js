import { useAnnouncement } from '../../hooks/useAnnouncement';
import { describeError } from '../../lib/text/errorMessages';
import { Notice } from './Notice';

/** Shows a coded error in the user's words, or nothing when `error` is null. */
export function ErrorNotice({ error, children }) {
  const { title, detail } = error ? describeError(error) : {};

  useAnnouncement(title);

  return error ? (
    <Notice role="alert" tone="error" title={title} detail={detail}>
      {children}
    </Notice>
  ) : null;
}
