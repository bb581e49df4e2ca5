import { Component, lazy, Suspense } from 'react';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import Loading from '../components/Loading';
import Page from '../components/Page';
import { t } from '../i18n';

const WithDeskTexts = lazy(async () => {
  await import('../i18n/deskTexts');
  return { default: ({ children }) => children };
});

/** What `lazy` gives is an object, and any other screen is a function. */
const loadsOnDemand = (screen) => typeof screen?.component === 'object';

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
    const { screen, children, title = 'Fieldframe' } = this.props;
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
    return (
      <Suspense fallback={waiting}>
        {loadsOnDemand(screen) ? <WithDeskTexts>{children}</WithDeskTexts> : children}
      </Suspense>
    );
  }
}

export default ScreenBoundary;
