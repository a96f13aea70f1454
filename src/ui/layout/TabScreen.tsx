import type { ReactElement } from 'react';
import { Screen, type ScreenBodyProps } from './Screen';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

type TabScreenProps = Omit<ScreenBodyProps, 'footer'> &
  Pick<ScreenHeaderProps, 'title' | 'caption' | 'actions'>;

/** The root page of a tab. The tab bar below it takes the bottom inset. */
export function TabScreen({ title, caption, actions, ...bodyProps }: TabScreenProps): ReactElement {
  return (
    <Screen
      bottomInset={0}
      header={
        <ScreenHeader title={title} titleVariant="titleLarge" caption={caption} actions={actions} />
      }
      {...bodyProps}
    />
  );
}
