import { Module } from '@nestjs/common';
import { AuthModule } from '../../auth/auth.module.js';
import { ConversationsModule } from '../../conversations/conversations.module.js';
import { SocketGateway } from './socket.gateway.js';

@Module({
  imports: [AuthModule, ConversationsModule],
  providers: [SocketGateway],
})
export class SocketModule {}
