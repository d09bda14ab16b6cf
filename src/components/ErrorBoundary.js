import {Component} from 'react';
import i18n from '../locales';
import EmptyState from './EmptyState';
import Screen from './Screen';

export default class ErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <EmptyState
          illustration="error"
          title={i18n.t('crash.title')}
          message={i18n.t('crash.message')}
          actionLabel={i18n.t('actions.retry')}
          onAction={() => this.setState({hasError: false})}
        />
      </Screen>
    );
  }
}
