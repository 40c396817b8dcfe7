// Not exported by the package's index, which would add the guides to the agent's bundle.
export * from './guides';
export * from './guideSearch';
export * from './helpLinks';
