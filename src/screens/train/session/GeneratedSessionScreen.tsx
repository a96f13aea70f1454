import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { generateSession } from '@/domain/session-builder/generateSession';
import { createFocusRequest } from '@/domain/session-builder/requests';
import { useToday } from '@/hooks/useToday';
import type { ScreenProps } from '@/navigation/routes';
import { formatFocus } from '@/screens/train/formatFocus';
import { useBuilderContext } from '@/screens/train/useBuilderContext';
import { SessionEditor } from './SessionEditor';

export function GeneratedSessionScreen({ route }: ScreenProps<'GeneratedSession'>): ReactElement {
  const { inputs } = route.params;
  const { t } = useTranslation();
  const request = createFocusRequest(inputs, useBuilderContext(), useToday());
  const [session] = useState(() => generateSession(request));
  const focusName = formatFocus(inputs.focus);
  return (
    <SessionEditor
      title={t('train.session.title')}
      focusName={focusName}
      workoutName={t('train.session.name', { focus: focusName })}
      request={request}
      initialSession={session}
    />
  );
}
