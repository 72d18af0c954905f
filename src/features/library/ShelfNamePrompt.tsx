import { useTranslation } from "react-i18next";

import { NamePrompt } from "@/components";
import type { Shelf } from "@/database/repositories/shelves";
import { MAX_NAME_LENGTH } from "@/domain/records/limits";

import { useShelfOptions } from "./useShelfOptions";

interface ShelfNamePromptProps {
  isVisible: boolean;
  onClose: () => void;
  /** The shelf to rename. Without it, the prompt names a new shelf. */
  shelf?: Shelf;
  onSubmit: (name: string) => Promise<unknown>;
}

export function ShelfNamePrompt({ shelf, ...promptProps }: ShelfNamePromptProps) {
  const { t } = useTranslation();
  const otherShelves = useShelfOptions().filter(({ id }) => id !== shelf?.id);

  function validateName(name: string): string | undefined {
    if (name === "") return t("common.nameRequired");
    const takenNames = [t("navigation.highlights"), ...otherShelves.map((other) => other.name)];
    const isTaken = takenNames.some((takenName) => takenName.toLowerCase() === name.toLowerCase());
    return isTaken ? t("library.shelf.nameTaken") : undefined;
  }

  return (
    <NamePrompt
      {...promptProps}
      title={t(shelf ? "library.shelf.rename" : "library.shelf.create")}
      submitLabel={t(shelf ? "common.save" : "library.shelf.createAction")}
      initialValue={shelf?.name}
      validate={validateName}
      inputProps={{ maxLength: MAX_NAME_LENGTH }}
    />
  );
}
