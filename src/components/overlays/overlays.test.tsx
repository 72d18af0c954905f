import { act, fireEvent, screen, userEvent } from "@testing-library/react-native";
import { Keyboard } from "react-native";

import { renderWithTheme } from "@test/renderWithTheme";

import { MenuButton } from "./Menu";
import { NamePrompt } from "./NamePrompt";
import { confirmAction, showToast } from "./overlayStore";

const pressButton = (name) => userEvent.press(screen.getByRole("button", { name }));

async function renderAndFlush(element) {
  renderWithTheme(element);
  await act(async () => {});
}

async function renderPrompt(onSubmit = jest.fn()) {
  const onClose = jest.fn();
  await renderAndFlush(<NamePrompt isVisible title="New shelf" {...{ onSubmit, onClose }} />);
  return { onSubmit, onClose };
}

test.each([
  ["Delete", true],
  ["Cancel", false],
])("pressing %s resolves a confirmation to %s", async (buttonName, expected) => {
  await renderAndFlush(<></>);
  let result;
  act(() => {
    result = confirmAction({ title: "Delete this shelf?", confirmLabel: "Delete" });
  });
  await pressButton(buttonName);
  await expect(result).resolves.toBe(expected);
});

test("a confirmation closes the keyboard, which would cover its buttons", async () => {
  await renderAndFlush(<></>);
  const dismiss = jest.spyOn(Keyboard, "dismiss");
  act(() => void confirmAction({ title: "Discard changes?", confirmLabel: "Discard" }));
  expect(dismiss).toHaveBeenCalledTimes(1);
});

test("a toast's action runs once and dismisses the toast", async () => {
  const onAction = jest.fn();
  await renderAndFlush(<></>);
  act(() => showToast({ message: "Removed", actionLabel: "Undo", onAction }));
  await pressButton("Undo");
  expect(onAction).toHaveBeenCalledTimes(1);
  expect(screen.queryByText("Removed")).toBeNull();
});

test("choosing a menu item runs it and closes the menu", async () => {
  const onPress = jest.fn();
  await renderAndFlush(<MenuButton label="More" items={[false, { label: "Refresh", onPress }]} />);
  await pressButton("More");
  await userEvent.press(screen.getByRole("menuitem", { name: "Refresh" }));
  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByRole("menuitem")).toBeNull();
});

describe("NamePrompt", () => {
  test("submits the trimmed text and closes", async () => {
    const { onSubmit, onClose } = await renderPrompt();
    fireEvent.changeText(screen.getByLabelText("Name"), " Energy ");
    await pressButton("Save");
    expect(onSubmit).toHaveBeenCalledWith("Energy");
    expect(onClose).toHaveBeenCalled();
  });

  test("rejects empty text", async () => {
    const { onSubmit } = await renderPrompt();
    await pressButton("Save");
    expect(screen.getByText("Enter a name.")).toBeOnTheScreen();
    expect(onSubmit).not.toHaveBeenCalled();
  });

  test("keeps the text and shows an error when saving fails", async () => {
    await renderPrompt(jest.fn().mockRejectedValue(new Error("Disk full")));
    fireEvent.changeText(screen.getByLabelText("Name"), "Energy");
    await pressButton("Save");
    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Energy");
  });

  test("asks before discarding typed text", async () => {
    const { onClose } = await renderPrompt();
    fireEvent.changeText(screen.getByLabelText("Name"), "Energy");
    await pressButton("Close");
    await pressButton("Keep editing");
    expect(onClose).not.toHaveBeenCalled();
  });
});
