import { screen, userEvent } from "@testing-library/react-native";

import { renderWithTheme } from "@test/renderWithTheme";

import { SwitchRow } from "../shared/ListRow";
import { Button } from "./Button";
import { Text } from "./Text";
import { TextField } from "./TextField";

test("a loading button ignores presses", async () => {
  const onPress = jest.fn();
  renderWithTheme(<Button label="Save" isLoading onPress={onPress} />);
  await userEvent.press(await screen.findByRole("button", { name: "Save", busy: true }));
  expect(onPress).not.toHaveBeenCalled();
});

test("a secure field reveals its text on request", async () => {
  renderWithTheme(<TextField label="App password" isSecure />);
  await userEvent.press(await screen.findByRole("button", { name: "Show password" }));
  expect(screen.getByLabelText("App password")).toHaveProp("secureTextEntry", false);
});

test("a switch row is one switch named by its title", async () => {
  const onValueChange = jest.fn();
  renderWithTheme(<SwitchRow title="Contrast" value={false} onValueChange={onValueChange} />);
  await userEvent.press(await screen.findByRole("switch", { name: "Contrast", checked: false }));
  expect(onValueChange).toHaveBeenCalledWith(true);
});

test("Arabic content aligns right in an English interface", async () => {
  renderWithTheme(<Text isContent>«مرحبا» 2027</Text>);
  expect(await screen.findByText(/2027/)).toHaveStyle({
    textAlign: "right",
    writingDirection: "rtl",
  });
});
