import { setStringAsync } from 'expo-clipboard';
import Link from 'lucide-react-native/icons/link';
import type { ReactNode } from 'react';

import { UserError } from '../../core/common/errors';
import { formatLink, type AutomationLink } from '../../core/links/automationLink';
import { Button } from '../../ui';
import { useCommand } from '../shell/useCommand';
import { useServices } from '../shell/useServices';

interface Props {
  readonly link: AutomationLink;
  readonly grow?: boolean;
}

export function CopyLinkButton({ link, grow }: Props): ReactNode {
  const { notices } = useServices();
  const runCommand = useCommand();

  async function copyLink(): Promise<void> {
    const url = formatLink(link);
    if (!(await setStringAsync(url)))
      throw new UserError('Could not copy the link', { detail: url });
    notices.showInfo(
      'Link copied',
      'Open it on a phone or tablet, by hand, with adb or from Shortcuts.',
    );
  }

  return <Button label="Copy link" icon={Link} grow={grow} onPress={() => runCommand(copyLink)} />;
}
