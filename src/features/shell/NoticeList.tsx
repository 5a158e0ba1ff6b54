import { observer } from 'mobx-react-lite';
import { useEffect, type ReactNode } from 'react';

import type { Notice } from '../../core/notices/Notices';
import { Banner } from '../../ui';
import { useServices } from './useServices';

const INFO_DURATION_MS = 8_000;

function NoticeBanner({ notice }: { readonly notice: Notice }): ReactNode {
  const { clock, notices } = useServices();
  const { id, tone, message, detail } = notice;

  useEffect(() => {
    if (tone === 'info') return clock.setTimeout(() => notices.dismissNotice(id), INFO_DURATION_MS);
  }, [clock, notices, id, tone]);

  return (
    <Banner
      tone={tone === 'error' ? 'danger' : 'neutral'}
      title={message}
      detail={detail}
      onDismiss={() => notices.dismissNotice(id)}
    />
  );
}

export const NoticeList = observer(function NoticeList(): ReactNode {
  const { notices } = useServices();
  // Newest first, so that it is in view when the message area overflows.
  return notices.items.map((notice) => <NoticeBanner key={notice.id} notice={notice} />).reverse();
});
