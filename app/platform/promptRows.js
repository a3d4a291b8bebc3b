// FlashList adds rows as they are needed. See the web twin.
