import {can, ROLE_NAMES} from '@feed-erp/domain';
import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Avatar} from 'react-native-paper';
import {Button} from '../../components/Button';
import {Block, Facts, Heading, SectionHeader, Spread} from '../../components/Layout';
import {useAsk} from '../../components/Questions';
import {Screen} from '../../containers/Screen';
import {appVersion, deviceName} from '../../device/about';
import {useAccount} from '../../hooks/useAccount';
import {useWarehouses} from '../../hooks/useWarehouses';
import {useWorkspace} from '../../hooks/useWorkspace';
import {useAppNavigation} from '../../navigation/routes';
import {listDrafts} from '../../services/draft';
import {isPending} from '../../services/pendingWrites';
import {GUTTER, useColors} from '../../styles/theme';
import {counted} from '../../utils/formats';

function initialsOf(name: string): string {
    return name
        .split(/\s+/, 2)
        .map(([letter]) => letter)
        .join('')
        .toUpperCase();
}

export function ProfileScreen(): ReactElement {
    const {member, company, writes, draft} = useWorkspace();
    const serverUrl = useAccount(state => state.serverUrl);
    const signOut = useAccount(state => state.signOut);
    const warehouse = useWarehouses().nameOf(member.warehouseId);
    const ask = useAsk();
    const navigation = useAppNavigation();

    async function confirmSignOut(): Promise<void> {
        const unconfirmed = Object.values(writes.state.getState())
            .filter(isPending)
            .map(({label}) => label);
        const drafts = listDrafts(draft.getState()).length;
        const warnings = [
            unconfirmed.length > 0 &&
                `Not confirmed: ${unconfirmed.join('; ')}. Once you sign out, this device can no longer find out whether it was saved.`,
            drafts > 0 && `${counted(drafts, 'unfinished order')} will be deleted from this device.`,
        ];
        if (
            await ask({
                title: 'Sign out?',
                text: warnings.filter(Boolean).join('\n\n'),
                confirm: 'Sign out',
                danger: true,
            })
        ) {
            await signOut();
        }
    }

    return (
        <Screen title="Profile">
            <ScrollView>
                <View style={styles.identity}>
                    <Avatar.Text
                        size={64}
                        color={useColors().onPrimary}
                        label={initialsOf(member.name)}
                        maxFontSizeMultiplier={1}
                        aria-hidden
                    />
                    <View style={styles.name}>
                        <Heading name={member.name} reference={member.email} />
                    </View>
                </View>
                <Block flush>
                    <Spread>
                        <Button
                            label="Change name"
                            look="outlined"
                            grow
                            onPress={() => navigation.navigate('ChangeName')}
                        />
                        <Button
                            label="Change password"
                            look="outlined"
                            grow
                            onPress={() => navigation.navigate('ChangePassword')}
                        />
                    </Spread>
                </Block>
                <SectionHeader title={company.name} />
                <Block>
                    <Facts
                        facts={[
                            {label: 'Role', value: ROLE_NAMES[member.role]},
                            {label: 'Warehouse', value: member.role === 'warehouse' ? (warehouse ?? '…') : 'All'},
                            {label: 'Time zone', value: company.timeZone},
                        ]}
                    />
                    {can(member, 'company.write') && (
                        <Button
                            label="Rename company"
                            look="outlined"
                            onPress={() => navigation.navigate('RenameCompany')}
                        />
                    )}
                </Block>
                <SectionHeader title="This device" />
                <Block>
                    <Facts
                        facts={[
                            {label: 'Server', value: serverUrl},
                            {label: 'App version', value: appVersion()},
                            {label: 'Device', value: deviceName()},
                        ]}
                    />
                    <Button label="Sign out" icon="logout" look="outlined" danger onPress={confirmSignOut} />
                </Block>
            </ScrollView>
        </Screen>
    );
}

const styles = StyleSheet.create({
    identity: {flexDirection: 'row', alignItems: 'center', paddingLeft: GUTTER},
    name: {flex: 1},
});
