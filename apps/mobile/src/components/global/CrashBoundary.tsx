import { t } from 'i18next';
import { Component, type ReactNode } from 'react';
import { View } from 'react-native';
import { ExclamationTriangleIcon } from 'react-native-heroicons/outline';
import { StateNotice } from '@/components/common';
import { reportError } from '@/config/reportError';

export class CrashBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override componentDidCatch(error: unknown): void {
    reportError(error);
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <View className="flex-1 bg-panel">
        <StateNotice
          icon={ExclamationTriangleIcon}
          title={t('crash.title')}
          message={t('crash.message')}
          actionLabel={t('retry')}
          onAction={() => this.setState({ crashed: false })}
        />
      </View>
    );
  }
}
