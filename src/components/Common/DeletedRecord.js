import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

/** Stands in for a screen whose record has been deleted, and goes back as soon as it shows. */
export function DeletedRecord() {
  const navigation = useNavigation();
  useFocusEffect(
    useCallback(() => {
      // After this render settles, so that the screen's own guard against leaving is gone too.
      const timer = setTimeout(() => navigation.goBack());
      return () => clearTimeout(timer);
    }, [navigation]),
  );
  return null;
}
