use std::time::Duration;

use tokio::time::{sleep, timeout};

/// Ends a test that would otherwise hang. It is not a performance target.
pub const WAIT_TIMEOUT: Duration = Duration::from_secs(60);
const POLL_INTERVAL: Duration = Duration::from_millis(20);

pub async fn wait_until(mut is_satisfied: impl AsyncFnMut() -> bool) {
    let poll = async {
        while !is_satisfied().await {
            sleep(POLL_INTERVAL).await;
        }
    };
    timeout(WAIT_TIMEOUT, poll)
        .await
        .expect("the condition was not met within WAIT_TIMEOUT");
}
