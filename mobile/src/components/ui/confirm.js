import { Alert } from "react-native";
import { i18n } from "@/i18n";

/** Resolves to whether the person chose `action`. */
export default function confirm({ title, message, action, destructive = true }) {
  return new Promise((resolve) => {
    const buttons = [
      { text: i18n.t("common.cancel"), style: "cancel", onPress: () => resolve(false) },
      {
        text: action,
        style: destructive ? "destructive" : "default",
        onPress: () => resolve(true),
      },
    ];
    Alert.alert(title, message, buttons, { cancelable: true, onDismiss: () => resolve(false) });
  });
}
