//! The Elektrota HTTP API and its command-line tools.
