import { Component, Suspense } from 'react';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import Loading from '../components/Loading';
import Page from '../components/Page';
import { t } from '../i18n';

/** Holds a screen's place while its code loads, and keeps its failure from blanking the app. */
class ScreenBoundary extends Component {
  constructor(props) {
    super(props);
    this.state = { failed: false };
  }

  static getDerivedStateFromError() {
    return { failed: true };
  }

  render() {
    const { children, title = 'Fieldframe' } = this.props;
    const { failed } = this.state;
    if (failed) {
      return (
        <Page title={title}>
          <EmptyState icon='error-outline' text={t('common.screenFailed')}>
            <Button title={t('common.retry')} onPress={() => this.setState({ failed: false })} />
          </EmptyState>
        </Page>
      );
    }
    const waiting = (
      <Page title={title}>
        <Loading />
      </Page>
    );
    return <Suspense fallback={waiting}>{children}</Suspense>;
  }
}

export default ScreenBoundary;
