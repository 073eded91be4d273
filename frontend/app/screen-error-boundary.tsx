import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { ScrollView } from 'react-native';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';

function ErrorScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen>
      <ScrollView contentContainerClassName="grow justify-center">
        <EmptyState
          icon="alert-circle-outline"
          colour="destructive"
          title="Something went wrong"
          message="Ferngate couldn’t show this screen.">
          <Button label="Try again" onPress={() => resetErrorBoundary()} />
          {navigation.canGoBack() && (
            <Button label="Go back" variant="secondary" onPress={() => navigation.goBack()} />
          )}
        </EmptyState>
      </ScrollView>
    </Screen>
  );
}

/** A navigator's `screenLayout`: a screen that throws leaves the rest of the app working. */
export function renderInErrorBoundary({ children }: { children: ReactNode }): ReactElement {
  return <ErrorBoundary FallbackComponent={ErrorScreen}>{children}</ErrorBoundary>;
}
