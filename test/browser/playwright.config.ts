import { baseConfig } from './baseConfig';

export default baseConfig;
