import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextField } from '@/components/TextField';
import type { Account } from '@/db/schema/accounts';
import { spacing } from '@/theme';

import { normalizeEmail } from './accountValues';
import { SecurityField } from './SecurityField';
import { changeSecurity, normalizeServerInput, type ServerProtocol } from './serverInput';
import type { AccountForm } from './useAccountForm';

interface ServerFieldsProps {
  form: AccountForm;
  name: 'incoming' | 'outgoing';
  protocol: ServerProtocol;
}

function ServerFields({ form, name, protocol }: ServerFieldsProps): ReactElement {
  const server = form.values[name];
  const direction = name === 'incoming' ? 'Incoming' : 'Outgoing';

  return (
    <View style={styles.server}>
      <TextField
        ref={form.registerField(`${name}.host`)}
        label={`${direction} server`}
        value={server.host}
        error={form.errors[`${name}.host`]}
        placeholder={`${protocol.toLowerCase()}.example.com`}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={(host) => form.setValue(name, { ...server, host })}
        onBlur={() => form.setValue(name, normalizeServerInput(protocol, server))}
      />
      <View style={styles.columns}>
        <SecurityField
          label={`${direction} security`}
          value={server.security}
          onChange={(security) => form.setValue(name, changeSecurity(protocol, server, security))}
        />
        <TextField
          ref={form.registerField(`${name}.port`)}
          label="Port"
          aria-label={`${direction} port`}
          value={server.port}
          error={form.errors[`${name}.port`]}
          inputMode="numeric"
          containerStyle={styles.port}
          onChangeText={(port) => form.setValue(name, { ...server, port })}
        />
      </View>
    </View>
  );
}

interface ServerSettingsFieldsProps {
  form: AccountForm;
  protocol: Account['protocol'];
}

export function ServerSettingsFields({ form, protocol }: ServerSettingsFieldsProps): ReactElement {
  return (
    <>
      <ServerFields form={form} name="incoming" protocol={protocol} />
      <ServerFields form={form} name="outgoing" protocol="SMTP" />
      <TextField
        label="Username"
        value={form.values.username}
        placeholder={normalizeEmail(form.values.email) || 'Your email address'}
        hint="Leave it empty to use your email address."
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={(username) => form.setValue('username', username)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  server: { gap: spacing.md },
  columns: { flexDirection: 'row', gap: spacing.md },
  port: { flex: 2 },
});
