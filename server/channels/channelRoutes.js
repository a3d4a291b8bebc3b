export default function channelRoutes() {}
