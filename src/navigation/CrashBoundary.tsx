import {Component, type ReactNode} from 'react';
import type {i18n} from 'i18next';
import {I18nextProvider} from 'react-i18next';
import {Standby} from './Standby';

interface Props {
  i18n: i18n;
  children: ReactNode;
}

interface State {
  crashed: boolean;
}

/** Protection runs outside React, so it carries on while this shows. */
export class CrashBoundary extends Component<Props, State> {
  state: State = {crashed: false};

  static getDerivedStateFromError(): State {
    return {crashed: true};
  }

  render(): ReactNode {
    return this.state.crashed ? (
      <I18nextProvider i18n={this.props.i18n}>
        <Standby
          trouble="crash"
          onRetry={() => this.setState({crashed: false})}
        />
      </I18nextProvider>
    ) : (
      this.props.children
    );
  }
}
