//! A TCP proxy in front of the shared PostgreSQL server.

use sea_orm::sqlx::postgres::PgConnectOptions;
use tokio::io::copy_bidirectional;
use tokio::net::{TcpListener, TcpStream};
use tokio::sync::watch;

use crate::support::TestApp;

/// Starts an app whose database connections pass through a TCP proxy. Sending `false` cuts every
/// connection and refuses new ones, until `true` is sent.
pub async fn start_app_behind_proxy() -> (TestApp, watch::Sender<bool>) {
    let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let availability = watch::Sender::new(true);
    let app = TestApp::start_with(|config| {
        let url = &mut config.database.database_url;
        let target = url.parse().unwrap();
        *url += &format!(
            "&host=127.0.0.1&port={}",
            listener.local_addr().unwrap().port()
        );
        tokio::spawn(run_proxy(listener, target, availability.subscribe()));
    })
    .await;
    (app, availability)
}

async fn run_proxy(
    listener: TcpListener,
    target: PgConnectOptions,
    availability: watch::Receiver<bool>,
) {
    while let Ok((mut client, _)) = listener.accept().await {
        let mut server = TcpStream::connect((target.get_host(), target.get_port()))
            .await
            .unwrap();
        client.set_nodelay(true).unwrap();
        server.set_nodelay(true).unwrap();
        let mut availability = availability.clone();
        tokio::spawn(async move {
            tokio::select! {
                biased;
                _ = availability.wait_for(|is_available| !is_available) => {}
                _ = copy_bidirectional(&mut client, &mut server) => {}
            }
        });
    }
}
