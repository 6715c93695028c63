import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '@/src/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface SheetProps {
  visible: boolean;
  title: string;
  icon: IconName;
  onClose: () => void;
  /** Runs once the sheet has gone. iOS cannot present another sheet before that. */
  onHidden?: () => void;
  /** Controls beside the title. */
  actions?: ReactNode;
  children: ReactNode;
}

export function Sheet({ visible, title, icon, onClose, onHidden, actions, children }: SheetProps) {
  const { t } = useTranslation();
  const { variables } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <Modal
      isVisible={visible}
      aria-label={title}
      avoidKeyboard
      animationInTiming={200}
      animationOutTiming={150}
      backdropOpacity={0.45}
      backdropTransitionOutTiming={1}
      customBackdrop={<Pressable accessible={false} tabIndex={-1} className="flex-1 bg-black" onPress={onClose} />}
      onBackButtonPress={onClose}
      onModalHide={onHidden}
      style={{ justifyContent: 'flex-end', margin: 0 }}
    >
      <View style={variables} className="max-h-[88%] w-full max-w-xl shrink self-center">
        <View
          className="shrink rounded-t-2xl border border-b-0 border-border bg-background"
          style={{ paddingBottom: bottom }}
        >
          <View className="min-h-14 flex-row items-center gap-1 pl-4 pr-2">
            <Icon name={icon} />
            <Text role="heading" aria-level={2} variant="heading" numberOfLines={2} className="flex-1 pl-1">
              {title}
            </Text>
            {actions}
            <IconButton icon="close" tone="secondary" label={t('common.close')} onPress={onClose} />
          </View>
          <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 px-4 pb-4">
            {children}
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}
