// A browser cannot tell whether there is a map app, and no map site is used in its place.
export default null;
