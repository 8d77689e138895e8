import { registerRootComponent } from 'expo';
import { z } from 'zod';
import { App } from './src/App';

// zod would try `new Function`, which the page's content security policy refuses and logs.
z.config({ jitless: true });

registerRootComponent(App);
