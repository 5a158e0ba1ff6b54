import { router } from 'expo-router';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { memo, type ReactNode } from 'react';

import { Button } from '../../../ui';

export const HELP_TITLE = "Why can't I see it?";

export const HelpButton = memo(function HelpButton(): ReactNode {
  return (
    <Button
      label={HELP_TITLE}
      icon={CircleQuestionMark}
      variant="plain"
      onPress={() => router.navigate('/scan/help')}
    />
  );
});
