import { registerRootComponent } from 'expo';

import { createApp } from './src/App';
import { createServices } from './src/services/createServices';

registerRootComponent(createApp(createServices()));
