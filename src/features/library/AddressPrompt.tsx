import { useTranslation } from "react-i18next";

import { NamePrompt, showToast } from "@/components";
import { getLibraryKind, type LibraryKind } from "@/domain/library";
import { MAX_URL_LENGTH } from "@/domain/records/limits";
import { normalizeAddress } from "@/domain/urls";
import { useServices } from "@/services/ServicesContext";

import { saveAddressForLater } from "./saveAddressForLater";

interface AddressPromptProps {
  isVisible: boolean;
  onClose: () => void;
  onAdded: (kind: LibraryKind) => void;
}

/** Adds a typed or pasted address to Read Later. */
export function AddressPrompt({ onAdded, ...promptProps }: AddressPromptProps) {
  const { t } = useTranslation();
  const services = useServices();

  function validateAddress(text: string): string | undefined {
    const url = normalizeAddress(text);
    if (url === null) return t("library.address.invalid");
    if (url.length <= MAX_URL_LENGTH) return undefined;
    return t("library.address.tooLong", { maxLength: MAX_URL_LENGTH });
  }

  async function addAddress(text: string): Promise<void> {
    const url = normalizeAddress(text);
    const item = url === null ? null : await saveAddressForLater(services, url);
    if (!item) return;
    showToast({ message: t("library.address.added") });
    onAdded(getLibraryKind(item.kind));
  }

  return (
    <NamePrompt
      {...promptProps}
      title={t("library.address.title")}
      label={t("library.address.label")}
      submitLabel={t("common.add")}
      validate={validateAddress}
      onSubmit={addAddress}
      inputProps={{
        hint: t("library.address.hint"),
        inputMode: "url",
        autoCapitalize: "none",
        autoCorrect: false,
      }}
    />
  );
}
