mod cluster;
mod load;
mod proxy;

use cluster::Cluster;
use load::{Recovery, write_through_outage};
use proxy::start_app_behind_proxy;
use tokio::sync::watch;

use crate::support::{Driver, ProblemAssertions, TestApp};

async fn cut_connections_under_load<'a>(
    replicas: [&'a TestApp; 2],
    availability: &watch::Sender<bool>,
) -> Recovery<'a> {
    let cut_connections = async || _ = availability.send_replace(false);
    let accept_connections = async || _ = availability.send_replace(true);
    write_through_outage(replicas, cut_connections, accept_connections).await
}

#[tokio::test]
async fn returns_503_with_retry_after() {
    let (app, availability) = start_app_behind_proxy().await;
    let driver = Driver::create(&app).await;

    availability.send_replace(false);

    for path in [
        "/health",
        "/me",
        "/vehicle-models",
        "/stations/best?lat=41&lng=29&kind=DC",
    ] {
        let response = driver.get(path).await;
        response.assert_problem(503, "service_unavailable");
        response.assert_contains_header("retry-after");
    }
}

#[tokio::test]
async fn keeps_every_acknowledged_write_after_connection_loss_under_load() {
    let (app, availability) = start_app_behind_proxy().await;
    let replica = app.start_replica().await;

    let recovery = cut_connections_under_load([&app, &replica], &availability).await;

    recovery.assert_acknowledged_writes_are_stored().await;
}

#[tokio::test]
async fn resumes_live_updates_after_connection_loss_under_load() {
    let (app, availability) = start_app_behind_proxy().await;
    let replica = app.start_replica().await;

    let mut recovery = cut_connections_under_load([&app, &replica], &availability).await;

    recovery.assert_live_updates_resume().await;
}

#[tokio::test]
#[ignore = "needs PostgreSQL's pg_ctl on PATH"]
async fn recovers_from_postgres_restart_under_load() {
    for shutdown_mode in ["fast", "immediate"] {
        let cluster = Cluster::create().await;
        let app = cluster.start_app().await;
        let replica = app.start_replica().await;

        let stop_cluster = async || cluster.stop_server(shutdown_mode).await;
        let start_cluster = async || cluster.start_server().await;
        let mut recovery =
            write_through_outage([&app, &replica], stop_cluster, start_cluster).await;

        recovery.assert_acknowledged_writes_are_stored().await;
        recovery.assert_live_updates_resume().await;
    }
}
