import { Component, type ReactNode } from 'react';
import { useTexts } from '@/hooks/useTexts';
import { PillButton } from '../ui/PillButton';
import { Interruption } from './Interruption';

function Crashed({ onRetry }: { onRetry(): void }) {
  const { t } = useTexts();
  return (
    <Interruption
      icon="bandage-outline"
      title={t('shell.crash.title')}
      body={t('shell.crash.body')}
    >
      <PillButton label={t('common.retry')} onPress={onRetry} />
    </Interruption>
  );
}

export class ErrorBoundary extends Component<{ children: ReactNode }, { hasCrashed: boolean }> {
  state = { hasCrashed: false };

  static getDerivedStateFromError = () => ({ hasCrashed: true });

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return <Crashed onRetry={() => this.setState({ hasCrashed: false })} />;
  }
}
