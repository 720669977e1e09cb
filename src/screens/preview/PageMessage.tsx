import type { PropsWithChildren } from 'react';
import { ScrollView } from 'react-native';

/** Holds an empty or error state, which can overflow the page with large text. */
export function PageMessage({ children }: PropsWithChildren) {
  return <ScrollView contentContainerStyle={{ flexGrow: 1 }}>{children}</ScrollView>;
}
