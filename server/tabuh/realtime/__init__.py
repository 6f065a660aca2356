"""Socket.IO connections and events."""
