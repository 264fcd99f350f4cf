import { saveBillingLinkSchema } from '@ramplight/domain/schemas';
import { useNavigation } from '@react-navigation/native';
import { pick } from 'es-toolkit';
import { useEditForm } from '../../hooks/useEditForm';
import { useSubmit } from '../../hooks/useSubmit';
import { useSubscription } from '../../hooks/useSubscription';
import { getRecentDeliveriesQuery, getUnsentFlightsQuery, saveBillingLink } from '../../lib/api/billing';
import { FormScreen, SwitchField, TextField } from '../form';
import { Card, Hint, MenuRow, PendingContent, Section } from '../ui';
import { DeliveryRow } from './DeliveryRow';

export function BillingLinkForm({ savedLink }) {
  const navigation = useNavigation();
  const subscription = useSubscription({
    deliveries: getRecentDeliveriesQuery(),
    unsentFlights: getUnsentFlightsQuery(1),
  });
  const hasUnsentFlights = subscription.data?.unsentFlights.length > 0;
  const deliveries = subscription.data?.deliveries;
  const form = useEditForm(saveBillingLinkSchema, pick(savedLink, ['isEnabled', 'url', 'guestAccountNo']), {
    token: '',
    shouldRemoveToken: false,
  });
  const submission = useSubmit(saveBillingLink, {
    successMessage: 'Billing link saved',
    onSuccess: ({ isEnabled }) =>
      isEnabled && !savedLink.isEnabled && hasUnsentFlights ? navigation.replace('UnsentFlights') : navigation.goBack(),
  });
  const tokenHint = savedLink.hasToken
    ? 'A token is saved. Leave this empty to keep it, or enter it again if the server changes.'
    : "Sent as a bearer token. It can't be read back.";

  return (
    <FormScreen title="Billing link" form={form} submission={submission} submitLabel="Save">
      <Card isList>
        <SwitchField
          form={form}
          name="isEnabled"
          label="Send flights to billing"
          detail="Each check-in posts the account number, rate code, Hobbs time and instructor time."
        />
      </Card>
      <TextField
        form={form}
        name="url"
        label="Address"
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        nextName="token"
      />
      <TextField
        form={form}
        name="token"
        label="Token (optional)"
        hint={tokenHint}
        secureTextEntry
        autoCapitalize="none"
        autoComplete="off"
      />
      {savedLink.hasToken && (
        <Card isList>
          <SwitchField form={form} name="shouldRemoveToken" label="Remove the saved token" />
        </Card>
      )}
      <TextField
        form={form}
        name="guestAccountNo"
        label="Guest account number (optional)"
        hint="It bills a guest who has no account number of their own."
        autoCapitalize="none"
        autoCorrect={false}
      />
      {savedLink.isEnabled && hasUnsentFlights && (
        <Card isList>
          <MenuRow
            icon="receipt-text-clock-outline"
            title="Unsent flights"
            detail="Checked in while the link was off"
            onPress={() => navigation.navigate('UnsentFlights')}
          />
        </Card>
      )}
      <Section title="Recent deliveries">
        {!deliveries && <PendingContent source={subscription} shape="rows" isCompact />}
        {deliveries?.length === 0 && <Hint>Flights appear here as they are checked in.</Hint>}
        {deliveries?.length > 0 && (
          <Card isList>
            {deliveries.map((delivery) => (
              <DeliveryRow key={delivery.id} delivery={delivery} />
            ))}
          </Card>
        )}
      </Section>
    </FormScreen>
  );
}
