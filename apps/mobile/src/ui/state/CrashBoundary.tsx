import { hideAsync } from 'expo-splash-screen';
import { Component, type ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { LIGHT_COLORS, RADII } from '@/theme';

interface CrashBoundaryProps {
  onError: (error: unknown) => void;
  children: ReactNode;
}

/** The last resort for a render error. It uses no provider, font or class, as any may have failed. */
export class CrashBoundary extends Component<CrashBoundaryProps, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
    void hideAsync();
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <View style={styles.container}>
        <Text role="heading" style={styles.title}>
          Something went wrong
        </Text>
        <Text style={styles.message}>Townlane ran into a problem. Your account is safe.</Text>
        <Pressable
          role="button"
          onPress={() => this.setState({ hasCrashed: false })}
          style={styles.button}
        >
          <Text style={styles.buttonLabel}>Try again</Text>
        </Pressable>
      </View>
    );
  }
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    padding: 32,
    backgroundColor: LIGHT_COLORS.page,
  },
  title: { fontSize: 22, fontWeight: '600', color: LIGHT_COLORS.main },
  message: { fontSize: 16, textAlign: 'center', color: LIGHT_COLORS.secondary },
  button: {
    marginTop: 12,
    paddingHorizontal: 32,
    paddingVertical: 16,
    borderRadius: RADII.md,
    backgroundColor: LIGHT_COLORS.primary,
  },
  buttonLabel: { fontSize: 16, fontWeight: '600', color: LIGHT_COLORS.onPrimary },
});
