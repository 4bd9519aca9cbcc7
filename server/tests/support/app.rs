use std::net::{SocketAddr, TcpListener};
use std::sync::Arc;

use axum_test::TestServer;
use clap::Parser;
use elektrota_server::auth::token::SignInMethod;
use elektrota_server::config::Config;
use elektrota_server::router::create_app;
use elektrota_server::routing_data::RoutingData;
use elektrota_server::state::{AppContext, AppState};
use entity::user;
use sea_orm::{ActiveModelTrait, Set};
use uuid::Uuid;

use super::{SmtpSink, TestClock, TestDatabase, create_minimal_routing_data};

/// The server on a loopback port, with a database, a mail server and a clock of its own.
pub struct TestApp {
    pub server: TestServer,
    pub state: AppState,
    pub clock: Arc<TestClock>,
    pub smtp: Arc<SmtpSink>,
    pub database: Arc<TestDatabase>,
}

#[derive(Clone)]
pub struct TestUser {
    pub id: Uuid,
    pub email: String,
    pub token: String,
}

impl TestApp {
    pub async fn start() -> Self {
        Self::start_with(|_| {}).await
    }

    pub async fn start_with(configure: impl FnOnce(&mut Config)) -> Self {
        Self::start_custom(Some(create_minimal_routing_data()), configure).await
    }

    pub async fn start_with_routing_data(routing_data: impl Into<Arc<RoutingData>>) -> Self {
        Self::start_custom(Some(routing_data.into()), |_| {}).await
    }

    pub async fn start_custom(
        routing_data: Option<Arc<RoutingData>>,
        configure: impl FnOnce(&mut Config),
    ) -> Self {
        let database = TestDatabase::create_migrated().await;
        let smtp = SmtpSink::start().await;
        let mut config = Config::parse_from([
            "elektrota-server",
            &format!("--database-url={}", database.url),
            "--database-max-connections=4",
            "--jwt-secret=a-test-secret-of-more-than-32-bytes",
            &format!("--smtp-url={}", smtp.url),
            "--mail-from=Elektrota <no-reply@elektrota.test>",
            "--rate-limit-per-minute=1000000",
            "--auth-rate-limit-per-minute=1000000",
        ]);
        configure(&mut config);
        Self::start_server(
            config,
            routing_data,
            Arc::default(),
            smtp,
            Arc::new(database),
        )
        .await
    }

    /// Starts a second server with the same configuration, database and clock.
    pub async fn start_replica(&self) -> Self {
        let config = self.state.config.clone();
        let routing_data = self.state.routing_data.clone();
        Self::start_server(
            config,
            routing_data,
            self.clock.clone(),
            self.smtp.clone(),
            self.database.clone(),
        )
        .await
    }

    async fn start_server(
        config: Config,
        routing_data: Option<Arc<RoutingData>>,
        clock: Arc<TestClock>,
        smtp: Arc<SmtpSink>,
        database: Arc<TestDatabase>,
    ) -> Self {
        let state = AppContext::create(config, clock.clone(), routing_data)
            .await
            .unwrap();
        let server = TestServer::builder()
            .http_transport_with_tcp_listener(TcpListener::bind("127.0.0.1:0").unwrap())
            .build(create_app(state.clone()).into_make_service_with_connect_info::<SocketAddr>());
        Self {
            server,
            state,
            clock,
            smtp,
            database,
        }
    }

    /// Inserts a driver with a verified address and no password.
    pub async fn create_driver(&self) -> TestUser {
        self.create_user(false).await
    }

    pub async fn create_editor(&self) -> TestUser {
        self.create_user(true).await
    }

    async fn create_user(&self, is_editor: bool) -> TestUser {
        let (id, now) = (Uuid::new_v4(), self.state.clock.now());
        let user = user::ActiveModel {
            id: Set(id),
            email: Set(format!("{id}@elektrota.test")),
            is_editor: Set(is_editor),
            is_email_verified: Set(true),
            created_at: Set(now),
            ..Default::default()
        };
        let user = user.insert(&self.state.database).await.unwrap();
        let token = self
            .state
            .token_keys
            .issue_token(&user, SignInMethod::Password, now);
        TestUser {
            id,
            email: user.email,
            token: token.unwrap(),
        }
    }
}
