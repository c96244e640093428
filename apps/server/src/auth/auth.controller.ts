import { Controller, HttpCode, Ip, Post } from '@nestjs/common';
import { acceptInviteSchema, loginSchema, setupSchema } from '@ovens/domain';
import { ValidBody, WhoseSession, type SignedIn } from '../common/caller';
import { AuthService, type Acceptance, type Login, type Setup } from './auth.service';

@Controller('auth')
export class AuthController {
  constructor(private readonly auth: AuthService) {}

  @Post('setup')
  @HttpCode(200)
  setUp(@ValidBody(setupSchema) setup: Setup, @Ip() address: string) {
    return this.auth.setUp(setup, address);
  }

  @Post('login')
  @HttpCode(200)
  logIn(@ValidBody(loginSchema) login: Login, @Ip() address: string) {
    return this.auth.logIn(login, address);
  }

  @Post('accept-invite')
  @HttpCode(200)
  acceptInvite(@ValidBody(acceptInviteSchema) acceptance: Acceptance, @Ip() address: string) {
    return this.auth.acceptInvite(acceptance, address);
  }

  @Post('logout')
  @HttpCode(200)
  logOut(@WhoseSession() signedIn: SignedIn) {
    return this.auth.logOut(signedIn);
  }
}
