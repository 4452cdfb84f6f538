import {bundleFunctions} from './bundle';

void bundleFunctions('functions/src/index.ts', 'functions/build');
