import { exportWebApp } from "./web/exportWebApp";
import { REPOSITORY_ROOT } from "./web/paths";

void exportWebApp(REPOSITORY_ROOT).then((outputDirectory) =>
  console.log(`Wrote the web app to ${outputDirectory}`),
);
