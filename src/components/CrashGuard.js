import { Component } from 'react';
import ActionButton from './ActionButton';
import EmptyNote from './EmptyNote';
import Page from './Page';

/** Shows a way on when its children can't be drawn. React offers this only to classes. */
export default class CrashGuard extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  render() {
    const { onBack, children } = this.props;
    if (!this.state.crashed) return children;
    return (
      <Page title="Haulnote" onBack={onBack}>
        <EmptyNote
          icon="alert-circle-outline"
          tone="danger"
          title="This screen couldn't be shown"
          message="Everything that you saved is still in your logbook."
        >
          <ActionButton title="Try again" onPress={() => this.setState({ crashed: false })} />
          {onBack && <ActionButton title="Go back" look="outlined" onPress={onBack} />}
        </EmptyNote>
      </Page>
    );
  }
}
