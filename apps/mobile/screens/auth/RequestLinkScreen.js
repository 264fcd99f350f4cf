import { RequestLinkForm } from '../../components/auth/RequestLinkForm';

export function RequestLinkScreen({ navigation, route }) {
  return <RequestLinkForm kind={route.params.kind} defaultEmail={route.params.email} onBack={navigation.goBack} />;
}
