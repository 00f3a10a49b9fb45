import { registerRootComponent } from "expo";

import App from "./App.js";
import { startUp } from "./src/context/startUp.js";

// Opening takes longest, so it begins before anything is drawn.
startUp();
registerRootComponent(App);
